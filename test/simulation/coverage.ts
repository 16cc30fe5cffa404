import type { Endpoint } from '@contract/endpoint';
import { ENDPOINTS, type EndpointName } from '@contract/endpoints';

import { CHECKOUT_OUTCOMES } from './model/state';

/** Each of these endpoints must succeed, and give these refusals as well as all that its contract declares. */
const GENERAL_REFUSALS: Partial<Record<EndpointName, string[]>> = {
  createBooking: ['forbidden', 'no_account', 'idempotency_key_reused'],
  bookWeek: ['forbidden'],
  cancelBooking: ['forbidden'],
  changeBooking: ['forbidden', 'invalid_input'],
  refundBooking: [],
  saveMenuDay: [],
  closeService: [],
  reopenService: [],
  createHoliday: [],
  removeHoliday: [],
  scanCode: [],
  serveBooking: [],
  undoServe: ['already_cancelled'],
  chargeSale: ['idempotency_key_reused'],
  voidSale: [],
  startTopUp: ['forbidden', 'invalid_input'],
  receivePaymentNotification: [],
  receivePaymentReturn: [],
  recheckPayment: [],
  adjustBalance: [],
  transferBalance: [],
  changePreferences: ['forbidden'],
  grantFreeMeals: ['pupils_only'],
  revokeFreeMeals: [],
  unlinkChild: [],
  blockCard: [],
  unblockCard: [],
  joinRecords: [],
  claimRosterRecord: [],
};

const REQUIRED_ANSWERS = Object.entries(GENERAL_REFUSALS).flatMap(([name, generalRefusals]) => {
  const { refusals = [] }: Endpoint = ENDPOINTS[name as EndpointName];
  return ['ok', ...refusals, ...generalRefusals].map((code) => `${name} ${code}`);
});

const BOUNDARIES = ['08:30', '15:00', 'midnight', 'minute 30', 'the spring change', 'the autumn change'];

const REQUIRED_EVENTS = [
  ...BOUNDARIES.flatMap((boundary) => [`clock at 1 ms before ${boundary}`, `clock at ${boundary}`]),
  ...CHECKOUT_OUTCOMES.map((outcome) => `checkout ${outcome}`),
  ...ENDPOINTS.createBooking.refusals.map((code) => `bookWeek result ${code}`),
  'booking for day 7',
  'attempt for day 8',
  'staff price',
  'free meal',
  'standing order booked',
  'standing order paused',
  'closure refunded',
  'holiday refunded',
  'meal missed',
  'missed meal served',
  'chargeback shortfall',
  'doubled booking refunded',
  'answer replayed',
  'capture reply lost',
  'authorisation released after expiry',
  'payment pending to succeeded',
  'payment pending to failed',
  'payment pending to expired',
  'payment expired to succeeded',
];

type Counts = Record<string, number>;

/** What a run reached, so that it cannot pass by never reaching a rule. An answer's key is `endpoint code`. */
export type Coverage = { operationCount: number; answerCounts: Counts; eventCounts: Counts };

export function createCoverage(): Coverage {
  return { operationCount: 0, answerCounts: {}, eventCounts: {} };
}

export function incrementCount(counts: Counts, key: string, amount = 1) {
  counts[key] = (counts[key] ?? 0) + amount;
}

export function mergeCoverage(results: Coverage[]) {
  const total = createCoverage();
  for (const { operationCount, answerCounts, eventCounts } of results) {
    total.operationCount += operationCount;
    for (const [key, count] of Object.entries(answerCounts)) incrementCount(total.answerCounts, key, count);
    for (const [key, count] of Object.entries(eventCounts)) incrementCount(total.eventCounts, key, count);
  }
  return total;
}

export function listUnreachedCases({ answerCounts, eventCounts }: Coverage) {
  return [
    ...REQUIRED_ANSWERS.filter((answer) => !answerCounts[answer]),
    ...REQUIRED_EVENTS.filter((event) => !eventCounts[event]),
  ];
}

function sumCounts(counts: Counts, keyPattern: RegExp) {
  return Object.entries(counts).reduce((sum, [key, count]) => (keyPattern.test(key) ? sum + count : sum), 0);
}

function formatCounts(counts: Counts) {
  return Object.entries(counts)
    .map(([key, count]) => `  ${key}: ${count}`)
    .sort();
}

export function formatReport({ operationCount, answerCounts, eventCounts }: Coverage) {
  const refusals = Object.keys(answerCounts).filter((answer) => !answer.endsWith(' ok'));
  return [
    `operations: ${operationCount}`,
    `answers checked: ${sumCounts(answerCounts, /./)}`,
    `successful answers: ${sumCounts(answerCounts, / ok$/)}`,
    `refusal codes: ${new Set(refusals.map((refusal) => refusal.split(' ')[1])).size}`,
    `endpoint and refusal pairs: ${refusals.length}`,
    `clock jumps: ${sumCounts(eventCounts, /^clock at /)}`,
    'answers:',
    ...formatCounts(answerCounts),
    'events:',
    ...formatCounts(eventCounts),
  ].join('\n');
}
