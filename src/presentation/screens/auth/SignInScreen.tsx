import type { CodeDelivery } from '@tipahiya/domain/api';
import { phoneSchema } from '@tipahiya/domain/input';
import { Layout } from '@ui-kitten/components';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import * as v from 'valibot';
import { useStore } from 'zustand';
import { Button } from '../../../shared/components/button';
import { TextField } from '../../../shared/components/form';
import { layoutStyles, Notice } from '../../../shared/components/layout';
import { AppText } from '../../../shared/components/text';
import { useText } from '../../../shared/i18n/TextContext';
import { RADIUS, SPACING } from '../../../shared/theme/tokens';
import { LanguageChoice } from '../../components/LanguageChoice';
import { RefusalNotice } from '../../components/RefusalNotice';
import { acceptRecentCode, SmsCodeForm } from '../../components/SmsCodeForm';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useAppServices } from '../../providers/services';
import { BrandHeader } from './BrandHeader';

const formSchema = v.object({ phone: phoneSchema });

export function SignInScreen(): ReactElement {
  const { session, callFunction, getLanguage } = useAppServices();
  const { signIn } = useText();
  const { bottom } = useSafeAreaInsets();
  const wasDeleted = useStore(session.store, state => state.wasDeleted);
  const [sent, setSent] = useState<{ phone: string; delivery: CodeDelivery } | null>(null);
  const { control, handleSubmit } = useSchemaForm(formSchema, { phone: '' });

  const sendCode = (phone: string): Promise<CodeDelivery> =>
    callFunction('sendSignInCode', { phone, language: getLanguage() });
  const submitPhone = useAction<[]>(
    handleSubmit(async ({ phone }) =>
      setSent({ phone, delivery: await sendCode(phone).catch(acceptRecentCode) }),
    ),
  );

  return (
    <ScrollView contentContainerStyle={layoutStyles.grow} keyboardShouldPersistTaps="handled">
      <BrandHeader />
      <Layout style={[styles.panel, { paddingBottom: bottom + SPACING.gutter }]}>
        {!sent && <LanguageChoice />}
        <AppText role="heading" variant="figure">
          {sent ? signIn.codeTitle : signIn.title}
        </AppText>
        {sent ? (
          <SmsCodeForm
            {...sent}
            onResend={() => sendCode(sent.phone)}
            onSubmit={code => session.signIn(sent.phone, code)}
            onChangeNumber={() => setSent(null)}
          />
        ) : (
          <>
            {wasDeleted && <Notice tone="accent" title={signIn.deleted} />}
            <TextField
              control={control}
              name="phone"
              label={signIn.phone}
              hint={signIn.phoneHint}
              inputMode="tel"
              autoComplete="tel"
              onSubmitEditing={() => submitPhone.run()}
            />
            <RefusalNotice refusal={submitPhone.refusal} />
            <Button
              label={signIn.sendCode}
              icon="comment-sms"
              isLarge
              isBusy={submitPhone.isRunning}
              onPress={submitPhone.run}
            />
          </>
        )}
      </Layout>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexGrow: 2,
    gap: SPACING.medium,
    padding: SPACING.gutter,
    borderTopLeftRadius: RADIUS.panel,
    borderTopRightRadius: RADIUS.panel,
  },
});
