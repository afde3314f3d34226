import type { ReactElement } from 'react';
import { Card } from '../../../shared/components/card';
import { Screen } from '../../../shared/components/layout';
import { AppText } from '../../../shared/components/text';
import { useText } from '../../../shared/i18n/TextContext';
import type { ScreenProps } from '../../routes/routeParams';

export function PrivacyScreen({ navigation }: ScreenProps<'Privacy'>): ReactElement {
  const { account, privacy } = useText();
  return (
    <Screen title={account.privacy} onBack={navigation.goBack}>
      {Object.values(privacy).map(({ title, body }) => (
        <Card key={title} title={title}>
          <AppText>{body}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
