import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { StackHeader } from './Header';
import { Screen } from './Screen';
import { ScrollPage } from './ScrollPage';

interface FormScreenProps {
  title: string;
  layout: 'form' | 'cards';
  isSaving: boolean;
  onSave: () => void;
  children: ReactNode;
}

/** Save is in the header, where the keyboard cannot cover it. */
export function FormScreen({
  title,
  layout,
  isSaving,
  onSave,
  children,
}: FormScreenProps): ReactElement {
  const { t } = useTranslation();
  const saveButton = (
    <Button variant="text" label={t('common.save')} isLoading={isSaving} onPress={onSave} />
  );
  return (
    <Screen isPlain={layout === 'form'} header={<StackHeader title={title} actions={saveButton} />}>
      <ScrollPage layout={layout}>{children}</ScrollPage>
    </Screen>
  );
}
