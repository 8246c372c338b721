import Papa from 'papaparse';
import computed from './computed-cases.csv';
import cells from './published-cells.csv';
import examples from './published-examples.csv';

const rows = (text) => Papa.parse(text, { header: true, dynamicTyping: true, skipEmptyLines: true }).data;

export const PUBLISHED_CELLS = rows(cells);
export const PUBLISHED_EXAMPLES = rows(examples);
export const COMPUTED_CASES = rows(computed);
