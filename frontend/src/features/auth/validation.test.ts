import { codeSchema, registrationSchema } from './validation';

const VALID_VALUES = {
  name: 'Anna',
  phone: '+79161234567',
  email: 'a@example.test',
  password: '12345678',
  consent: true,
};

test.each([
  ['name', 'Ян'],
  ['name', 'a'.repeat(60)],
  ['phone', '8 (916) 123-45-67'],
  ['phone', '+7 916 123 45 67'],
  ['phone', '9161234567'],
  ['email', ' Anna@Example.test '],
  ['password', '8 chars.'],
])('registration accepts the %s %j', (field, value) => {
  expect(registrationSchema.safeParse({ ...VALID_VALUES, [field]: value }).error).toBeUndefined();
});

test.each([
  ['name', ' A '],
  ['name', 'a'.repeat(61)],
  ['phone', '12345'],
  ['phone', '+7916123456'],
  ['phone', '+791612345678'],
  ['phone', '+19161234567'],
  ['email', 'anna@example'],
  ['password', '1234567'],
  ['consent', false],
])('registration refuses the %s %j', (field, value) => {
  expect(registrationSchema.safeParse({ ...VALID_VALUES, [field]: value }).error?.issues).toMatchObject([
    { path: [field] },
  ]);
});

test.each([
  [' 012345 ', true],
  ['12345', false],
  ['1234567', false],
  ['12345a', false],
])('the validity of the code "%s" is %s', (code, expected) => {
  expect(codeSchema.safeParse({ code }).success).toBe(expected);
});
