import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/base/Icon';
import { useConfirm } from '@/components/base/overlay/ConfirmDialog';
import { useOptionSheet } from '@/components/base/overlay/useOptionSheet';
import { STATUS_TONES } from '@/components/domain/StatusTag';
import { useAction } from '@/hooks/useAction';
import { useStores, useToastStore } from '@/hooks/useStores';
import { getCurrentStatus } from '@/lib/periods';
import { playSaveHaptic } from '@/services/haptics';
import { STATUSES, type ProductRecord, type Status } from '@/types/records';

const STATUS_ICONS: Record<Status, IconName> = {
  in_use: 'water',
  stopped: 'pause',
  wanted: 'heart',
  used_up: 'checkmark-done',
};

interface ProductActions {
  /** The record that `deleteProduct` removed, to keep in view until the screen has closed. */
  deletedRecord: ProductRecord | undefined;
  changeStatus: (record: ProductRecord) => Promise<void>;
  deleteProduct: (record: ProductRecord) => Promise<void>;
}

export function useProductActions(): ProductActions {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { products } = useStores();
  const showToast = useToastStore((state) => state.showToast);
  const chooseOption = useOptionSheet();
  const confirm = useConfirm();
  const { runAction } = useAction();
  const [deletedRecord, setDeletedRecord] = useState<ProductRecord>();

  async function offerReminderRemoval(productId: string): Promise<void> {
    const shouldRemove = await confirm({
      icon: 'alarm-outline',
      title: t('reminder.removeTitle'),
      message: t('reminder.removeMessage'),
      confirmLabel: t('reminder.remove'),
      cancelLabel: t('reminder.keep'),
    });
    if (shouldRemove) await products.getState().clearReminder(productId);
  }

  async function changeStatus({ product, periods }: ProductRecord): Promise<void> {
    const currentStatus = getCurrentStatus(periods);
    const status = await chooseOption({
      title: t('product.changeStatus'),
      selectedValue: currentStatus,
      options: STATUSES.map((value) => ({
        value,
        label: t(`status.${value}`),
        description: t(`statusDescription.${value}`),
        icon: STATUS_ICONS[value],
        tone: STATUS_TONES[value],
      })),
    });
    if (!status || status === currentStatus) return;

    await products.getState().changeStatus(product.id, status);
    playSaveHaptic();
    if (status === 'stopped' && product.reminderDate) await offerReminderRemoval(product.id);
    showToast({
      message: t('product.statusChanged', { status: t(`status.${status}`) }),
      action: {
        label: t('product.changeDate'),
        onPress: () => navigation.navigate('HistoryEdit', { productId: product.id }),
      },
    });
  }

  async function deleteProduct(record: ProductRecord): Promise<void> {
    const { product } = record;
    const shouldDelete = await confirm({
      icon: 'trash-outline',
      title: t('product.deleteTitle', { name: product.name }),
      message: t('product.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!shouldDelete) return;
    setDeletedRecord(record);
    await products.getState().deleteProduct(product.id);
    navigation.goBack();
    showToast({ message: t('common.deleted', { name: product.name }) });
  }

  return {
    deletedRecord,
    changeStatus: (record) => runAction(() => changeStatus(record)),
    deleteProduct: (record) => runAction(() => deleteProduct(record)),
  };
}
