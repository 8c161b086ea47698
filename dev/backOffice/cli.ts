import {
  calendarDateSchema,
  createDateFormatter,
  createRequiredTextSchema,
  currencySchema,
  formatMoney,
  giftCardCodeSchema,
  TEXT_LIMITS,
  type Bill,
  type ServiceRequest,
} from '@permea/domain';
import {InvalidArgumentError, program, type Command} from 'commander';
import waitOn from 'wait-on';
import * as z from 'zod';
import {CURRENCY, PROVIDER} from '../seed/provider';
import {LOCAL_HOST, PORTS} from '../settings';
import {connectToEmulators} from '../stack/adminClients';
import {runScript, ScriptError} from '../stack/runScript';
import {issueBill, payBill, voidBill} from './bills';
import {createGiftCard, DEFAULT_GIFT_CARD_VALUE} from './giftCards';
import {
  assignTechnician,
  completeRequest,
  confirmRequest,
  DEFAULT_TECHNICIAN_NAME,
  listRequests,
  startRequest,
} from './requests';

const CONNECT_TIMEOUT_MS = 3000;

const {firestore} = connectToEmulators();
const {formatDate, formatTime} = createDateFormatter(PROVIDER.timeZone, 'en');

function createOptionParser<Value>(
  schema: z.ZodType<Value>,
  expectedFormat: string,
): (input: string) => Value {
  return input => {
    const result = schema.safeParse(input.trim());
    if (!result.success) {
      throw new InvalidArgumentError(`Expected ${expectedFormat}.`);
    }
    return result.data;
  };
}

const parseName = createOptionParser(createRequiredTextSchema(TEXT_LIMITS.fullName), 'a name');
const parseCode = createOptionParser(giftCardCodeSchema, '16 letters and digits');
const parseCurrency = createOptionParser(currencySchema, 'an ISO 4217 code');
const parseDate = createOptionParser(calendarDateSchema, 'a date as YYYY-MM-DD');
const parseAmount = createOptionParser(
  z.coerce.number().positive().multipleOf(0.01),
  'a positive amount with at most 2 decimals',
);

// Without this check, the Admin SDK retries a refused connection for minutes.
async function assertEmulatorRunning(): Promise<void> {
  const address = `${LOCAL_HOST}:${PORTS.firestore}`;
  try {
    await waitOn({resources: [`tcp:${address}`], timeout: CONNECT_TIMEOUT_MS});
  } catch {
    throw new ScriptError(`No Firestore emulator at ${address}. Start it with npm run dev.`);
  }
}

function formatRequestRow(request: ServiceRequest): Record<string, string> {
  return {
    reference: request.reference,
    status: request.status,
    asset: request.assetNickname ?? request.assetId,
    slot: `${formatDate(request.slotStart, 'shortDate')}, ${formatTime(request.slotStart)}`,
    technician: request.technicianName ?? '',
  };
}

function formatBill(bill: Bill): string {
  return `Bill ${bill.id} (${formatMoney(bill.total, bill.currency, 'en')}) is ${bill.status}.`;
}

function addStatusCommand(name: string, updateRequest: typeof confirmRequest): Command {
  return program
    .command(name)
    .argument('[reference]', 'such as SR-24117 (default: the last updated eligible request)')
    .option('--note <text>', 'note on the timeline event')
    .action(async (reference, options) => {
      const request = await updateRequest(firestore, {...options, reference});
      console.log(`${request.reference} is ${request.status}.`);
    });
}

function addBillCommand(name: string, writeBill: typeof payBill): Command {
  return program
    .command(name)
    .argument('[reference]', "the bill's request, such as SR-19846 (default: the latest eligible)")
    .action(async (reference, options) => {
      console.log(formatBill(await writeBill(firestore, {...options, reference})));
    });
}

program
  .name('npm run back-office --')
  .description('Writes to the Firestore emulator as the service team.')
  .hook('preAction', assertEmulatorRunning);

program
  .command('list-requests')
  .description('list the most recently updated requests')
  .action(async () => console.table((await listRequests(firestore)).map(formatRequestRow)));

addStatusCommand('confirm-request', confirmRequest).description('requested → confirmed');
addStatusCommand('assign-technician', assignTechnician)
  .description('confirmed → assigned')
  .option('--technician-name <name>', 'full name', parseName, DEFAULT_TECHNICIAN_NAME);
addStatusCommand('start-request', startRequest).description('assigned → in_progress');
addStatusCommand('complete-request', completeRequest).description('in_progress → completed');

addBillCommand('issue-bill', issueBill)
  .description('issue a sample bill')
  .option('--currency <code>', 'ISO 4217 code', parseCurrency, CURRENCY);
addBillCommand('pay-bill', payBill).description('mark a bill as paid');
addBillCommand('void-bill', voidBill).description('void a bill, which refunds its gift cards');

program
  .command('create-gift-card')
  .description('create an unclaimed gift card')
  .option('--value <amount>', 'initial balance', parseAmount, DEFAULT_GIFT_CARD_VALUE)
  .option('--currency <code>', 'ISO 4217 code', parseCurrency, CURRENCY)
  .option('--code <code>', '16 letters and digits (default: random)', parseCode)
  .option('--expires-at <date>', 'last valid day, YYYY-MM-DD (default: in 12 months)', parseDate)
  .action(async options => {
    const {code, balance, currency, expiresAt} = await createGiftCard(firestore, options);
    console.log(`${code}: ${formatMoney(balance, currency, 'en')}, valid through ${expiresAt}.`);
  });

runScript(() => program.parseAsync());
