import { parseSettings } from '../settings';

const VALID_ENVIRONMENT = {
  PUBLIC_URL: 'https://canteen.example.org/',
  DATA_DIR: '/srv/forschett',
  SMTP_URL: 'smtps://user:hunter2@mail.example.org',
  MAIL_FROM: 'Canteen <canteen@example.org>',
  PAYMENT_API_URL: 'https://pay.example.org/api',
  PAYMENT_CUSTOMER_ID: '123456',
  PAYMENT_TERMINAL_ID: '12345678',
  PAYMENT_API_USER: 'user',
  PAYMENT_API_PASSWORD: 'secret',
};

it('has safe defaults', () => {
  expect(parseSettings(VALID_ENVIRONMENT)).toMatchObject({
    PUBLIC_URL: 'https://canteen.example.org',
    HOST: '127.0.0.1',
    TRUSTED_PROXIES: [],
    PAYMENT_METHODS: ['card', 'payconiq'],
    BACKUP_DIR: '/srv/forschett/backups',
    BACKUP_INTERVAL_MINUTES: 60,
  });
});

it('names every missing setting at once', () => {
  expect(() => parseSettings({ SMTP_URL: ' ' })).toThrow(
    new RegExp(Object.keys(VALID_ENVIRONMENT).join(' is missing\\s+')),
  );
});

it.each([
  ['PUBLIC_URL', 'http://canteen.example.org'],
  ['PUBLIC_URL', 'http://127.0.0.1.example.org'],
  ['PUBLIC_URL', 'https://example.org/canteen'],
  ['PAYMENT_API_URL', 'http://pay.example.org/api'],
  ['SMTP_URL', 'smtp://mail.example.org?ignoreTLS=true'],
  ['TRUSTED_PROXIES', 'true'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['PAYMENT_METHODS', 'card,cash'],
  ['PORT', 'eighty'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseSettings({ ...VALID_ENVIRONMENT, [name]: value })).toThrow(`${name} must`);
});

it('never quotes a value', () => {
  expect(() => parseSettings({ ...VALID_ENVIRONMENT, SMTP_URL: 'imap://user:hunter2@host' })).toThrow(
    /^(?![^]*hunter2)/,
  );
});
