import { emailSchema } from '@afterglow/contract/accounts';
import { listStaffGrants } from './staff.queries';
import { grantStaffRole, revokeStaffRole, type OperatorContext } from './staffRole.service';

const USAGE = 'Usage: npm run staff -- grant <email> | revoke <email> | list';

interface CommandResult {
  exitCode: number;
  output: string;
}

async function formatStaffList({ db }: OperatorContext): Promise<string> {
  const grants = await listStaffGrants(db);
  const lines = grants.map(({ email, status, grantedAt }) => `${email}\t${status}\t${grantedAt}`);
  return lines.join('\n') || 'No account has the staff role.';
}

export async function runStaffCommand(
  context: OperatorContext,
  [command, ...operands]: string[],
): Promise<CommandResult> {
  if (command === 'list' && operands.length === 0) {
    return { exitCode: 0, output: await formatStaffList(context) };
  }
  if ((command !== 'grant' && command !== 'revoke') || operands.length !== 1) {
    return { exitCode: 2, output: USAGE };
  }
  const email = emailSchema.safeParse(operands[0]).data;
  if (!email) return { exitCode: 2, output: `Not an e-mail address: ${operands[0]}` };

  if (command === 'grant') {
    const isGranted = await grantStaffRole(context, email);
    return { exitCode: 0, output: `${email} ${isGranted ? 'now' : 'already'} has the staff role.` };
  }
  return (await revokeStaffRole(context, email))
    ? { exitCode: 0, output: `${email} no longer has the staff role.` }
    : { exitCode: 1, output: `${email} does not have the staff role.` };
}
