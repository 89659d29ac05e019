import { balanceReport } from './report';

void balanceReport().then((report) => process.stdout.write(report));
