import { memo, type ReactNode } from 'react';
import { Divider } from 'react-native-paper';
import type { ProvingSummary, Run, RunResult } from '../../api/proving';
import { readingFacts, repeatabilityWarning, resultFacts, summaryFacts } from '../../api/provingFacts';
import { IconAction } from '../shared/buttons';
import { useVoice } from '../shared/context';
import { Warning } from '../shared/messages';
import { Facts, Section } from '../shared/Section';

/** Memoised apart from its buttons, so that typing does not render every run again. */
const RunFacts = memo(function RunFacts({
  run,
  result,
}: {
  run: Run;
  result: RunResult | undefined;
}): ReactNode {
  const voice = useVoice();
  return (
    <>
      <Facts facts={readingFacts(voice, run)} />
      {result && <Divider />}
      {result && <Facts strong facts={resultFacts(voice, result)} />}
    </>
  );
});

interface RunProps {
  number: number;
  run: Run;
  /** None while the header has a problem. */
  result: RunResult | undefined;
  /** None while the run is read-only. */
  actions: { edit: () => void; remove: () => void } | undefined;
}

export function RunCard({ number, run, result, actions }: RunProps): ReactNode {
  const { t } = useVoice();
  const title = t('calibration.run', { number });
  const buttons = actions && (
    <>
      <IconAction
        testID="edit-run"
        icon="pencil"
        label={`${t('common.edit')}: ${title}`}
        onPress={actions.edit}
      />
      <IconAction
        testID="delete-run"
        icon="delete-outline"
        label={`${t('common.delete')}: ${title}`}
        onPress={actions.remove}
      />
    </>
  );
  return (
    <Section testID={`run-${number}`} title={title} actions={buttons}>
      <RunFacts run={run} result={result} />
    </Section>
  );
}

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
