import type { ReactNode } from 'react';
import { BASES, type Base } from '../../api/petroleum';
import { baseName } from '../../api/wording';
import { Choice } from './choices';
import { useVoice } from './context';

interface Props {
  testID: string;
  label: string;
  value: Base;
  onChange: (base: Base) => void;
}

export function BaseChoice(props: Props): ReactNode {
  const voice = useVoice();
  const options = (Object.keys(BASES) as Base[]).map((value) => ({ value, label: baseName(voice, value) }));
  return <Choice {...props} options={options} />;
}
