import { useMemo, type ReactNode } from 'react';
import { TABLES, type TableId, type TableKind } from '../../api/petroleum';
import { inputLabel, tableName } from '../../api/wording';
import { Picker } from './choices';
import { useVoice } from './context';

interface Props {
  /** All 16 tables unless given. */
  kind?: TableKind;
  value: TableId;
  onChange: (table: TableId) => void;
}

export function TablePicker({ kind, value, onChange }: Props): ReactNode {
  const voice = useVoice();
  const options = useMemo(
    () =>
      TABLES.filter((table) => !kind || table.kind === kind).map((table) => ({
        value: table.id,
        label: tableName(voice, table),
        detail: inputLabel(voice, table, 'value'),
      })),
    [kind, voice],
  );
  return (
    <Picker
      testID="table"
      label={voice.t('quantity.table')}
      options={options}
      value={value}
      onChange={onChange}
    />
  );
}
