import type { CatalogIngredient } from '../types';

export const FERMENTS: CatalogIngredient[] = [
  {
    inci: 'Yeast Extract',
    role: 'skinConditioner',
    names: ['Faex Extract', 'Extrait de Levure'],
    ja: ['酵母エキス'],
    ko: ['효모추출물'],
  },
  {
    inci: 'Saccharomyces Ferment Filtrate',
    role: 'skinConditioner',
    ja: ['サッカロミセス培養液'],
    ko: ['효모발효여과물'],
  },
  { inci: 'Saccharomyces Ferment', role: 'skinConditioner', ko: ['효모발효물'] },
  {
    inci: 'Saccharomyces Lysate Extract',
    role: 'skinConditioner',
    ja: ['サッカロミセス溶解質エキス'],
  },
  {
    inci: 'Saccharomyces Cerevisiae Extract',
    role: 'skinConditioner',
    ja: ['サッカロミセスセレビシアエエキス'],
  },
  {
    inci: 'Galactomyces Ferment Filtrate',
    role: 'skinConditioner',
    ja: ['ガラクトミセス培養液'],
    ko: ['갈락토미세스발효여과물'],
  },
  {
    inci: 'Bifida Ferment Lysate',
    role: 'skinConditioner',
    ja: ['ビフィズス菌培養溶解質'],
    ko: ['비피다발효용해물'],
  },
  { inci: 'Bifida Ferment Filtrate', role: 'skinConditioner', ko: ['비피다발효여과물'] },
  {
    inci: 'Lactobacillus Ferment',
    role: 'skinConditioner',
    ja: ['乳酸桿菌発酵液'],
    ko: ['락토바실러스발효물'],
  },
  {
    inci: 'Lactobacillus Ferment Lysate',
    role: 'skinConditioner',
    ja: ['乳酸桿菌培養溶解質'],
    ko: ['락토바실러스발효용해물'],
  },
  {
    inci: 'Lactobacillus/Soybean Ferment Extract',
    role: 'skinConditioner',
    ko: ['락토바실러스/콩발효추출물'],
  },
  {
    inci: 'Lactobacillus/Pear Juice Ferment Filtrate',
    role: 'skinConditioner',
    ja: ['乳酸桿菌/セイヨウナシ果汁発酵液'],
    ko: ['락토바실러스/배즙발효여과물'],
  },
  {
    inci: 'Lactobacillus/Soymilk Ferment Filtrate',
    role: 'skinConditioner',
    ja: ['乳酸桿菌/豆乳発酵液', '豆乳発酵液'],
  },
  {
    inci: 'Lactococcus Ferment Lysate',
    role: 'skinConditioner',
    ja: ['乳酸球菌培養溶解質'],
    ko: ['락토코쿠스발효용해물'],
  },
  {
    inci: 'Leuconostoc/Radish Root Ferment Filtrate',
    role: 'skinConditioner',
    ja: ['レウコノストック/ダイコン根発酵液'],
    ko: ['류코노스톡/무발효여과물'],
  },
  {
    inci: 'Bacillus Ferment',
    role: 'skinConditioner',
    ja: ['バチルス発酵物'],
    ko: ['바실러스발효물'],
  },
  {
    inci: 'Aspergillus Ferment',
    role: 'skinConditioner',
    ja: ['アスペルギルス培養物'],
    ko: ['아스퍼질러스발효물'],
  },
  {
    inci: 'Rice Ferment Filtrate',
    role: 'skinConditioner',
    ja: ['コメ発酵液'],
    ko: ['쌀발효여과물'],
  },
  {
    inci: 'Alteromonas Ferment Extract',
    role: 'skinConditioner',
    ja: ['アルテロモナス発酵エキス'],
    ko: ['알테로모나스발효추출물'],
  },
  {
    inci: 'Pseudoalteromonas Ferment Extract',
    role: 'skinConditioner',
    ko: ['슈도알테로모나스발효추출물'],
  },
];
