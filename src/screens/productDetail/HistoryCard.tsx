import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Layout';
import { LinkButton } from '@/components/base/LinkButton';
import { StatusTag } from '@/components/domain/StatusTag';
import { useDateFormat } from '@/hooks/useDateFormat';
import type { ProductRecord } from '@/types/records';

export function HistoryCard({ record }: { record: ProductRecord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useDateFormat();
  const editButton = (
    <LinkButton
      label={t('history.edit')}
      onPress={() => navigation.navigate('HistoryEdit', { productId: record.product.id })}
    />
  );
  return (
    <Card title={t('history.title')} accessory={editButton}>
      {[...record.periods].reverse().map(({ id, status, startDate, endDate }) => (
        <Row key={id} gap="sm" justify="space-between">
          <StatusTag status={status} />
          <AppText variant="caption" color="textSecondary" align="right">
            {t('date.range', {
              start: formatDate(startDate),
              end: endDate ? formatDate(endDate) : t('history.ongoing'),
            })}
          </AppText>
        </Row>
      ))}
    </Card>
  );
}
