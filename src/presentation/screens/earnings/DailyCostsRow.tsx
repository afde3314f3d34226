import { costSchema } from '@tipahiya/domain/input';
import { convertToRupees, formatRupees } from '@tipahiya/domain/money';
import { getIndiaDay } from '@tipahiya/domain/periods';
import type { DailyCosts } from '@tipahiya/domain/records';
import { useState, type ReactElement } from 'react';
import * as v from 'valibot';
import { createCostsQuery } from '../../../modules/earnings/earningsQueries';
import { MenuRow } from '../../../shared/components/card';
import { TextField } from '../../../shared/components/form';
import { useText } from '../../../shared/i18n/TextContext';
import { ActionDialog } from '../../components/ActionDialog';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useDriverServices } from '../../providers/services';

const formSchema = v.object({ rentPaise: costSchema, chargingPaise: costSchema });

function formatForEditing(paise: number): string {
  return paise === 0 ? '' : String(convertToRupees(paise));
}

function DailyCostsDialog({ costs, onClose }: { costs: DailyCosts; onClose(): void }): ReactElement {
  const { records, clock, queryCache } = useDriverServices();
  const { earnings, common } = useText();
  const { control, handleSubmit } = useSchemaForm(formSchema, {
    rentPaise: formatForEditing(costs.rentPaise),
    chargingPaise: formatForEditing(costs.chargingPaise),
  });

  async function saveCosts(values: DailyCosts): Promise<void> {
    await records.writeCosts(getIndiaDay(clock.now()), values);
    void queryCache.client.invalidateQueries(createCostsQuery(records));
    onClose();
  }

  return (
    <ActionDialog
      title={earnings.costsTitle}
      body={earnings.costsBody}
      confirmLabel={common.save}
      onConfirm={handleSubmit(saveCosts)}
      onDismiss={onClose}
    >
      <TextField control={control} name="rentPaise" label={earnings.rent} inputMode="decimal" />
      <TextField control={control} name="chargingPaise" label={earnings.charging} inputMode="decimal" />
    </ActionDialog>
  );
}

export function DailyCostsRow({ costs }: { costs: DailyCosts }): ReactElement {
  const { earnings } = useText();
  const [isEditing, setEditing] = useState(false);
  const totalPaise = costs.rentPaise + costs.chargingPaise;
  return (
    <>
      <MenuRow
        icon="plug"
        title={earnings.costsTitle}
        value={totalPaise > 0 ? earnings.costsPerDay(formatRupees(totalPaise)) : earnings.costsHint}
        onPress={() => setEditing(true)}
      />
      {isEditing && <DailyCostsDialog costs={costs} onClose={() => setEditing(false)} />}
    </>
  );
}
