import { runCommand } from '../Supervisor';
import { buildWebExport } from '../webExport';

void runCommand(buildWebExport);
