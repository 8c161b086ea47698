import {
  cancelReasonSchema,
  descriptionSchema,
  documentIdSchema,
  emailSchema,
  giftCardCodeSchema,
  newPasswordSchema,
  nicknameSchema,
  phoneSchema,
  signInCodeSchema,
} from '@permea/domain';

function getValidationCode(schema, input) {
  return schema.safeParse(input).error?.issues[0].message;
}

describe('emailSchema', () => {
  it.each(['Customer@Example.com', ' customer@example.com\n', '\u200Bcustomer@example.com\u00A0'])(
    'normalizes %j',
    input => {
      expect(emailSchema.parse(input)).toBe('customer@example.com');
    },
  );

  it.each(["o'brien+ro@mail.example.com", 'first.last@example.xn--h2brj9c', 'r&d@example.com'])(
    'accepts %s',
    input => {
      expect(emailSchema.parse(input)).toBe(input);
    },
  );

  it.each([undefined, '', '  '])('reports %j as required', input => {
    expect(getValidationCode(emailSchema, input)).toBe('required');
  });

  it.each([
    'customer',
    'customer@example',
    'a b@example.com',
    'a..b@example.com',
    'a@example.com,b@example.com',
    'a@example.com\nBcc: b@example.com',
    `${'a'.repeat(243)}@example.com`,
  ])('rejects %j', input => {
    expect(getValidationCode(emailSchema, input)).toBe('invalid_email');
  });
});

describe('phoneSchema', () => {
  it.each([
    ['\u202D+1\uFE0D (201) 555-0123\u202C', '+12015550123'],
    ['201.555.0123', '2015550123'],
    ['[201]\u00A0555\u20110123', '2015550123'],
    ['＋１ ２０１ ５５５ ０１２３', '+12015550123'],
    ['२०१ ५५५ ०१२३', '2015550123'],
    ['555 0123', '5550123'],
    ['+123456789012345', '+123456789012345'],
  ])('parses %j to %s', (input, expected) => {
    expect(phoneSchema.parse(input)).toBe(expected);
  });

  it.each(['', '555012', '1234567890123456', '++12015550123', '201+5550123', '201555CALL'])(
    'rejects %j',
    input => {
      expect(getValidationCode(phoneSchema, input)).toBe('invalid_phone');
    },
  );
});

describe('giftCardCodeSchema', () => {
  it.each(['abcd-efgh 2345-jkmn', ' ABCD\u2013EFGH\u20142345\u200BJKMN\n'])(
    'normalizes %j',
    input => {
      expect(giftCardCodeSchema.parse(input)).toBe('ABCDEFGH2345JKMN');
    },
  );

  it.each(['ABCDEFGH2345JKM', 'ABCDEFGH2345JKMNP', 'ABCDEFGH2345JKM/', 'ABCDEFGH2345JKMÑ'])(
    'rejects %j',
    input => {
      expect(getValidationCode(giftCardCodeSchema, input)).toBe('invalid_gift_card_code');
    },
  );
});

describe('signInCodeSchema', () => {
  it.each(['048 291', '048-291\n', '०४८२९१'])('normalizes %j', input => {
    expect(signInCodeSchema.parse(input)).toBe('048291');
  });

  it.each(['04829', '0482915', '04829a'])('rejects %j', input => {
    expect(getValidationCode(signInCodeSchema, input)).toBe('invalid_sign_in_code');
  });
});

describe('newPasswordSchema', () => {
  it('accepts 8 characters without trimming them', () => {
    expect(newPasswordSchema.parse(' abcdef ')).toBe(' abcdef ');
  });

  it('rejects 7 characters', () => {
    expect(getValidationCode(newPasswordSchema, 'abcdefg')).toBe('password_too_short');
  });
});

describe.each([
  ['nicknameSchema', nicknameSchema, 40],
  ['descriptionSchema', descriptionSchema, 500],
  ['cancelReasonSchema', cancelReasonSchema, 500],
])('the length limit of %s', (_name, schema, maxLength) => {
  it.each(['a', 'क', '💧'])(`allows ${maxLength} × %s after trimming`, character => {
    const text = character.repeat(maxLength);

    expect(schema.parse(` ${text}\n`)).toBe(text);
  });

  it('rejects one more character', () => {
    expect(getValidationCode(schema, 'a'.repeat(maxLength + 1))).toBe('too_long');
  });
});

describe('required text', () => {
  it.each([undefined, null, '', '  ', '\u200B \u2060'])('reports %j as required', input => {
    expect(getValidationCode(nicknameSchema, input)).toBe('required');
  });

  it('keeps the zero-width joiner inside an emoji', () => {
    expect(nicknameSchema.parse('👩\u200D🔧')).toBe('👩\u200D🔧');
  });
});

describe('optional text', () => {
  it.each([undefined, null, '', '  '])('parses %j to undefined', input => {
    expect(descriptionSchema.parse(input)).toBeUndefined();
  });
});

describe('documentIdSchema', () => {
  it.each(['request-1', '2027-01-12T10:00', '_id_'])('accepts %j', input => {
    expect(documentIdSchema.parse(input)).toBe(input);
  });

  it.each(['', '.', '..', '__name__', 'request-1/statusEvents/event-1', 'a'.repeat(201)])(
    'rejects %j',
    input => {
      expect(documentIdSchema.safeParse(input).success).toBe(false);
    },
  );
});
