import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import type { GridRequest, TableId } from '../../api/petroleum';

type CalculatorParams = { table: TableId; value?: number; temperature?: number } | undefined;

/** The two calculators are named after their kind of table. */
export type Routes = {
  tabs: undefined;
  vcf: CalculatorParams;
  correction: CalculatorParams;
  generator: undefined;
  table: GridRequest;
  calibrations: undefined;
  calibration: { id: string };
  converter: undefined;
  premium: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export function useAppNavigation(): NativeStackNavigationProp<Routes> {
  return useNavigation();
}
