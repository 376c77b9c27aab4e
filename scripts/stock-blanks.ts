import { paths } from '../server/src/config/paths';
import { stockBlanks } from '../server/src/sample/blanks/stock';

await stockBlanks(paths.sampleBlanks);
