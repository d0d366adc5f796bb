import type { Category, Review, Status } from '@/types/records';

/** An invented product. Each `dayOffset` counts from today. */
export interface SampleProduct {
  name: string;
  brand: string;
  category: Category;
  ingredientsRaw: string;
  statusChanges: [status: Status, dayOffset: number][];
  reviews: (Partial<Review> & { dayOffset: number })[];
  reminderDayOffset?: number;
}

export const SAMPLE_PRODUCTS: SampleProduct[] = [
  {
    name: 'Airy UV Milk SPF50+',
    brand: 'Hinata',
    category: 'sunscreen',
    ingredientsRaw:
      '【全成分】水、シクロペンタシロキサン、酸化亜鉛、BG、酸化チタン、ジメチコン、グリセリン、シリカ、水酸化Al、ステアリン酸、ヒアルロン酸Na、トコフェロール、フェノキシエタノール',
    statusChanges: [['in_use', -95]],
    reminderDayOffset: -3,
    reviews: [
      { dayOffset: -60, tightness: 1, oiliness: 1 },
      { dayOffset: -14, tightness: 1, oiliness: 1, pores: 1, memo: 'A little drying in winter.' },
    ],
  },
  {
    name: 'Vita C Glow Serum',
    brand: 'Lune Lab',
    category: 'serum',
    ingredientsRaw:
      'Aqua/Water/Eau, Glycerin, Alcohol Denat., Niacinamide (5%), 1,2-Hexanediol, Ascorbyl Glucoside, Parfum (Fragrance)*, Butylene Glycol, Propanediol, Panthenol, Sodium Hyaluronate, Ferulic Acid, Adenosine, Allantoin, Xanthan Gum, Carbomer, Arginine, Sodium Citrate, Tocopherol, Ethylhexylglycerin, Disodium EDTA, Limonene, Linalool, Phenoxyethanol.',
    statusChanges: [
      ['in_use', -19],
      ['stopped', -10],
      ['in_use', -4],
    ],
    reviews: [
      { dayOffset: -17, oiliness: 1, scent: 1, scentPreference: 'liked' },
      {
        dayOffset: -10,
        redness: 3,
        tightness: 1,
        oiliness: 2,
        pores: 1,
        breakouts: 2,
        memo: 'Cheeks stung after using it morning and night. Taking a break.',
      },
      { dayOffset: -3, redness: 1, oiliness: 2, breakouts: 1, scent: 1 },
      {
        dayOffset: 0,
        redness: 1,
        oiliness: 2,
        breakouts: 1,
        scentPreference: 'liked',
        memo: 'Calmer since I switched to every other night. A bit sticky at first.',
      },
    ],
  },
  {
    name: 'Ceramide Night Cream',
    brand: 'Mori',
    category: 'moisturiser',
    ingredientsRaw:
      'Water, Glycerin, Squalane, Caprylic/Capric Triglyceride, Cetearyl Alcohol, Niacinamide, Butyrospermum Parkii (Shea) Butter, Ceramide NP, Cholesterol, Glyceryl Stearate, Dimethicone, Panthenol, Carbomer, Tocopherol, Phenoxyethanol.',
    statusChanges: [['in_use', -47]],
    reminderDayOffset: 133,
    reviews: [
      { dayOffset: -40, oiliness: 1, pores: 1 },
      { dayOffset: -25, oiliness: 1 },
      { dayOffset: -7, oiliness: 1, memo: 'No dry patches all week.' },
    ],
  },
  {
    name: 'Clear Mint Toner',
    brand: 'Aoba',
    category: 'toner',
    ingredientsRaw:
      '정제수, 에탄올, 부틸렌글라이콜, 글리세린, 1,2-헥산다이올, 병풀추출물(1,000ppm), 살리실릭애씨드, 멘톨, 알란토인, 다이소듐이디티에이',
    statusChanges: [
      ['in_use', -32],
      ['stopped', -11],
    ],
    reviews: [
      { dayOffset: -28, tightness: 1, scent: 2 },
      {
        dayOffset: -12,
        redness: 2,
        tightness: 3,
        oiliness: 1,
        pores: 1,
        breakouts: 1,
        scent: 2,
        scentPreference: 'disliked',
        memo: 'Tight and flaky around the nose.',
      },
    ],
  },
  {
    name: 'Dewy Tint 04',
    brand: 'Petale',
    category: 'lip',
    ingredientsRaw:
      'Diisostearyl Malate, Octyldodecanol, Squalane, Simmondsia Chinensis (Jojoba) Seed Oil, Silica, Tocopherol [+/- May contain: Mica, CI 77891, CI 15850, CI 77491]',
    statusChanges: [
      ['in_use', -260],
      ['used_up', -130],
      ['wanted', -20],
    ],
    reviews: [{ dayOffset: -140, oiliness: 1, scent: 1, memo: 'Would buy again.' }],
  },
  {
    name: 'Feather Lash Mascara',
    brand: 'Petale',
    category: 'eye',
    ingredientsRaw:
      'Aqua, Cera Alba, Copernicia Cerifera Cera, Stearic Acid, Acacia Senegal Gum, Butylene Glycol, Panthenol, Phenoxyethanol, CI 77499',
    statusChanges: [['in_use', -6]],
    reviews: [{ dayOffset: -1, redness: 1, oiliness: 1, scent: 1 }],
  },
  {
    name: 'Cloud Foam Wash',
    brand: 'Mori',
    category: 'cleanser',
    ingredientsRaw:
      'Water, Glycerin, Sodium Cocoyl Glutamate, Coco-Glucoside, Betaine, Sodium Chloride, Allantoin, Citric Acid, Sodium Benzoate',
    statusChanges: [
      ['in_use', -88],
      ['used_up', -8],
    ],
    reviews: [{ dayOffset: -45, tightness: 1, pores: 1 }],
  },
  {
    name: 'Silk Veil Primer',
    brand: 'Hinata',
    category: 'base',
    ingredientsRaw:
      '水、エタノール、ジメチコン、BG、タルク、シリカ、酸化チタン、マイカ、メチルパラベン、香料',
    statusChanges: [
      ['in_use', -150],
      ['stopped', -126],
      ['used_up', -100],
    ],
    reviews: [{ dayOffset: -126, redness: 1, oiliness: 1, pores: 2, breakouts: 2, scent: 1 }],
  },
];
