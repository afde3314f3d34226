import { noteSchema } from '@tipahiya/domain/input';
import { PROBLEM_TOPICS, type ProblemTopic } from '@tipahiya/domain/records';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { Button } from '../../../shared/components/button';
import { RadioList, TextField } from '../../../shared/components/form';
import { EmptyState, Screen } from '../../../shared/components/layout';
import { AppText } from '../../../shared/components/text';
import { useText } from '../../../shared/i18n/TextContext';
import { DiscardGuard } from '../../components/DiscardGuard';
import { RefusalNotice } from '../../components/RefusalNotice';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useDriverServices } from '../../providers/services';
import type { ScreenProps } from '../../routes/routeParams';

const formSchema = v.object({ note: noteSchema });

export function ReportProblemScreen({ navigation, route }: ScreenProps<'ReportProblem'>): ReactElement {
  const { callFunction } = useDriverServices();
  const { safety, common } = useText();
  const [topic, setTopic] = useState<ProblemTopic | null>(null);
  const [isSent, setSent] = useState(false);
  const { control, handleSubmit, formState } = useSchemaForm(formSchema, { note: '' });
  const send = useAction<[]>(
    handleSubmit(async ({ note }) => {
      if (!topic) return;
      await callFunction('reportProblem', { tripId: route.params.tripId, topic, note });
      setSent(true);
    }),
  );

  if (isSent) {
    return (
      <Screen footer={<Button label={common.done} onPress={navigation.goBack} />}>
        <EmptyState icon="check" title={safety.sent} body={safety.sentBody} />
      </Screen>
    );
  }
  return (
    <Screen
      title={safety.report}
      onBack={navigation.goBack}
      footer={
        <>
          <RefusalNotice refusal={send.refusal} />
          <Button
            label={safety.send}
            icon="paper-plane"
            isDisabled={!topic}
            isBusy={send.isRunning}
            onPress={send.run}
          />
        </>
      }
    >
      <AppText variant="label">{safety.topic}</AppText>
      <RadioList
        label={safety.topic}
        options={PROBLEM_TOPICS}
        value={topic}
        getLabel={option => safety.topics[option]}
        onChange={setTopic}
      />
      <TextField control={control} name="note" label={safety.note} multiline />
      <DiscardGuard hasChanges={formState.isDirty} />
    </Screen>
  );
}
