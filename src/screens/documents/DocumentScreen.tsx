import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/base/AppText';
import { Card } from '@/components/base/Card';
import { StackHeader } from '@/components/base/Header';
import { Screen } from '@/components/base/Screen';
import { ScrollPage } from '@/components/base/ScrollPage';
import type { StackScreenProps } from '@/navigation/routes';

interface DocumentSection {
  heading: string;
  body: string;
}

export function DocumentScreen({ route }: StackScreenProps<'Document'>): ReactElement {
  const { t } = useTranslation();
  const { name } = route.params;
  const sections: Record<string, DocumentSection> = t(`document.${name}.sections`, {
    returnObjects: true,
  });
  return (
    <Screen header={<StackHeader title={t(`document.${name}.title`)} />}>
      <ScrollPage>
        {Object.values(sections).map(({ heading, body }) => (
          <Card key={heading} title={heading}>
            <AppText color="textSecondary">{body}</AppText>
          </Card>
        ))}
      </ScrollPage>
    </Screen>
  );
}
