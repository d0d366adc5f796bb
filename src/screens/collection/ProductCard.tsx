import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Column, Row } from '@/components/base/Layout';
import { Tag, TagGroup } from '@/components/base/Tag';
import { Touchable } from '@/components/base/Touchable';
import { FindingTags } from '@/components/domain/FindingTags';
import { ProductByline } from '@/components/domain/ProductByline';
import { ProductThumbnail } from '@/components/domain/ProductThumbnail';
import { ReminderTag } from '@/components/domain/ReminderTag';
import { StatusTag } from '@/components/domain/StatusTag';
import { useIsCompact } from '@/hooks/useIsCompact';
import { useRuleIndex } from '@/hooks/useRuleIndex';
import { useToday } from '@/hooks/useStores';
import { getProductFindings } from '@/lib/ingredients';
import { countUseDays, getCurrentStatus } from '@/lib/periods';
import type { ProductRecord } from '@/types/records';

export const ProductCard = memo(function ProductCard({
  record,
}: {
  record: ProductRecord;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const { product, periods } = record;
  const findings = getProductFindings(product, useRuleIndex());
  const useDayCount = countUseDays(periods, useToday());
  return (
    <Touchable onPress={() => navigation.navigate('ProductDetail', { productId: product.id })}>
      <Card style={styles.card}>
        <ProductThumbnail product={product} size={isCompact ? 56 : 72} />
        <Column fill gap="sm">
          <Row gap="sm" align="flex-start">
            <Column fill>
              <ProductByline product={product} numberOfLines={1} />
              <AppText variant="cardTitle" numberOfLines={2}>
                {product.name}
              </AppText>
            </Column>
            <Column align="flex-end" style={styles.useDays}>
              <AppText variant="figure" color={useDayCount > 0 ? 'textPrimary' : 'textSecondary'}>
                {useDayCount}
              </AppText>
              <AppText variant="small" color="textSecondary">
                {t('count.dayUnit', { count: useDayCount })}
              </AppText>
            </Column>
          </Row>
          <TagGroup>
            <StatusTag status={getCurrentStatus(periods)} />
            <FindingTags findings={findings} />
            {product.aiFilled && <Tag tone="neutral" icon="sparkles" label={t('ai.draftTag')} />}
            {product.reminderDate && <ReminderTag reminderDate={product.reminderDate} />}
          </TagGroup>
        </Column>
      </Card>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 14, padding: 14 },
  useDays: { marginTop: -4 },
});
