import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PremiumFeature } from '@/types/premium';
import type { CalendarDate, RuleKind, Status } from '@/types/records';

export type TabParamList = {
  Collection: undefined;
  Calendar: undefined;
  Compatibility: undefined;
  Ingredients: undefined;
  Settings: undefined;
};

export type StackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ProductDetail: { productId: string };
  /** Without a `productId` it adds a product, prefilled from the other parameters. */
  ProductEdit: { productId?: string; ingredientsRaw?: string; status?: Status };
  HistoryEdit: { productId: string };
  ReviewEdit: { productId: string; reviewId?: string };
  Day: { date: CalendarDate };
  Compare: { firstProductId: string; secondProductId: string };
  Patterns: undefined;
  SkinTendency: undefined;
  RuleDetail: { ruleId: string };
  RuleEdit: { kind: RuleKind; ruleId?: string };
  LabelCheck: undefined;
  Paywall: { feature?: PremiumFeature };
  Document: { name: 'privacy' | 'terms' | 'disclaimers' };
  Licences: undefined;
  ImportBackup: undefined;
  DeleteAll: undefined;
  StorageError: undefined;
};

export type StackScreenProps<Name extends keyof StackParamList> = NativeStackScreenProps<
  StackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types `useNavigation`.
    interface RootParamList extends StackParamList {}
  }
}
