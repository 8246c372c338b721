import type { ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import type { ProvingSummary, Run, RunResult } from '../../api/proving';
import { readingFacts, repeatabilityWarning, resultFacts, summaryFacts } from '../../api/provingFacts';
import { IconAction } from '../shared/buttons';
import { useVoice } from '../shared/context';
import { Warning } from '../shared/messages';
import { Facts, Section } from '../shared/Section';
import { steady } from '../shared/steady';

interface RunProps {
  number: number;
  run: Run;
  /** None while the header has a problem. */
  result: RunResult | undefined;
  editable: boolean;
  onEdit: () => void;
  onDelete: () => void;
}

export const RunCard = steady(function RunCard({
  number,
  run,
  result,
  editable,
  onEdit,
  onDelete,
}: RunProps): ReactNode {
  const voice = useVoice();
  const { t } = voice;
  const title = t('calibration.run', { number });
  const buttons = editable && (
    <>
      <IconAction testID="edit-run" icon="pencil" label={`${t('common.edit')}: ${title}`} onPress={onEdit} />
      <IconAction
        testID="delete-run"
        icon="delete-outline"
        label={`${t('common.delete')}: ${title}`}
        onPress={onDelete}
      />
    </>
  );
  return (
    <Section testID={`run-${number}`} title={title} actions={buttons}>
      <Facts facts={readingFacts(voice, run)} />
      {result && <Divider />}
      {result && <Facts strong facts={resultFacts(voice, result)} />}
    </Section>
  );
});

export function SummaryCard({ summary }: { summary: ProvingSummary }): ReactNode {
  const voice = useVoice();
  return (
    <Section testID="summary" title={voice.t('calibration.summary')}>
      <Facts strong facts={summaryFacts(voice, summary)} />
      {summary.poorRepeatability && (
        <Warning testID="repeatability-warning" text={repeatabilityWarning(voice)} />
      )}
    </Section>
  );
}
