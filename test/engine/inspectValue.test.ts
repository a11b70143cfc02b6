import { flattenCards, InputTooLargeError, inspectValue } from '@/engine';
import { ibanDetector } from '@/engine/detectors/commerce/iban';
import { MAX_MEMBER_COUNT } from '@/engine/limits';
import { MAX_INPUT_BYTES } from '@/utils/inputSize';
import { encodeBase64 } from './support/base64';
import { findCard, getKindChain, getTopLevelKinds, inspectInput, NOW } from './support/inspect';

const IBAN = 'DE89370400440532013000';

afterEach(() => jest.restoreAllMocks());

describe('input size', () => {
  test('accepts exactly 1 MB', () => {
    expect(inspectInput('é'.repeat(MAX_INPUT_BYTES / 2))).toHaveLength(1);
  });

  test('counts UTF-8 bytes, not characters', () => {
    expect(() => inspectInput(`${'é'.repeat(MAX_INPUT_BYTES / 2)}a`)).toThrow(InputTooLargeError);
  });

  test.each(['', ' \n'])('gives Plain text for the blank input %j', (input) => {
    expect(getTopLevelKinds(input)).toEqual(['plain-text']);
  });
});

describe('normalization', () => {
  test.each([
    `\ufeff ${IBAN}\r\n`,
    `"${IBAN}",`,
    `“${IBAN}”`,
    `(${IBAN}).`,
    `<${IBAN}>;`,
    `\`${IBAN}\``,
    `\`\`\`text\n${IBAN}\n\`\`\``,
    `'Bearer ${IBAN}'`,
  ])('reads %j as the clean value', (input) => {
    expect(inspectInput(input)).toEqual(inspectInput(IBAN));
  });

  test('gives the same cards for CRLF as for LF', () => {
    expect(inspectInput('first line\r\nsecond line')).toEqual(inspectInput('first line\nsecond line'));
  });

  test('keeps the final full stop of Morse code', () => {
    expect(findCard('... --- ... / ... --- ...', 'morse').headline).toBe('SOS SOS');
  });

  test('keeps the final semicolon of an HTML entity', () => {
    expect(findCard('&lt;b&gt;bold&lt;/b&gt;', 'html-entities').fields[0].value).toBe('<b>bold</b>');
  });

  test('removes a full stop after a URL', () => {
    expect(inspectInput('https://example.com/a?b=1.')).toEqual(inspectInput('https://example.com/a?b=1'));
  });

  test('reads a value through zero-width characters and reports them too', () => {
    expect(getTopLevelKinds(`\u200b${IBAN}\u200b`)).toEqual(['iban', 'hidden-unicode']);
  });
});

describe('a closing parenthesis after a URL', () => {
  test.each(['https://example.com/a).', 'https://example.com/a)'])('is removed from %s', (input) => {
    expect(findCard(input, 'url').fields[0].value).toBe('https://example.com/a');
  });

  test('is kept if the URL opens it', () => {
    expect(findCard('https://example.com/a_(b).', 'url').fields[0].value).toBe('https://example.com/a_(b)');
  });
});

describe('ranking', () => {
  test('shows both readings of 13 digits that are a GTIN and a time', () => {
    expect(getTopLevelKinds('1785649288567').sort()).toEqual(['gtin', 'unix-timestamp']);
  });

  test('shows no speculative card beside a certain one', () => {
    expect(getTopLevelKinds(Buffer.from('sixteen letters!').toString('hex'))).toEqual(['hex']);
  });

  test('shows Plain text before a domain that could be a file name', () => {
    expect(getTopLevelKinds('main.py')).toEqual(['plain-text', 'domain']);
  });

  test("gives a URL's host its own top-level card", () => {
    expect(getTopLevelKinds('https://example.com/')).toEqual(['url', 'domain']);
  });

  test("gives a URL's host a card even if it could be a file name", () => {
    expect(getTopLevelKinds('https://bun.sh/docs')).toEqual(['url', 'domain']);
  });

  test('reports hidden characters once for a container and its members', () => {
    const kinds = flattenCards(inspectInput('{"file":"invoice\u202Efdp.exe"}')).map((card) => card.kind);

    expect(kinds).toEqual(['json', 'hidden-unicode']);
  });

  test('omits the host of a nested URL when it has no warning', () => {
    expect(getKindChain(encodeBase64('https://example.com/'))).toEqual(['base64', 'url']);
  });

  test('shows the host of a nested URL when it has a warning', () => {
    expect(getKindChain(encodeBase64('https://ex\u0430mple.com/'))).toEqual(['base64', 'url', 'domain']);
  });
});

describe('layers', () => {
  test('decodes a chain of eight cards without a notice', () => {
    const cards = flattenCards(inspectInput(encodeBase64(IBAN, 7)));

    expect(cards.flatMap((card) => card.notices)).toEqual([
      { severity: 'success', message: 'Valid checksum' },
    ]);
  });

  test('stops after eight cards and says so', () => {
    const cards = flattenCards(inspectInput(encodeBase64(IBAN, 8)));

    expect(cards).toHaveLength(8);
    expect(cards.at(-1).notices[0].message).toMatch(/^Stopped after 8 layers/);
  });

  test('names the origin of a member', () => {
    expect(findCard(`{"payee":{"account":"${IBAN}"}}`, 'iban').origin).toBe('payee.account');
  });

  test('merges a repeated member and counts it', () => {
    const [card] = inspectInput(JSON.stringify([IBAN, IBAN, IBAN]));

    expect(card.children).toMatchObject([{ kind: 'iban', occurrenceCount: 3 }]);
  });

  test('stops at the member limit and says so', () => {
    const addresses = Array.from({ length: 500 }, (_, index) => `10.0.${index >> 8}.${index & 255}`);

    const [card] = inspectInput(JSON.stringify(addresses));

    expect(card.children).toHaveLength(MAX_MEMBER_COUNT);
    expect(card.notices).not.toHaveLength(0);
  });
});

describe('secrets', () => {
  test('keeps a secret out of every summary on the way down to it', () => {
    const cards = flattenCards(inspectInput(encodeBase64('{"password":"correct-horse-7"}', 2)));

    expect(cards.map((card) => card.summary).join()).not.toMatch(/correct-horse|eyJ/);
  });

  test('lists a nested secret on the top-level card', () => {
    const [card] = inspectInput(encodeBase64('{"password":"correct-horse-7"}'));

    expect(card.secrets).toEqual(['correct-horse-7']);
  });

  test('lists a secret on the card for hidden characters beside it', () => {
    const card = findCard('{"password":"correct-horse-7","note":"a\u200bb"}', 'hidden-unicode');

    expect(card.secrets).toEqual(['correct-horse-7']);
  });

  test('lists a secret in text that has no other value', () => {
    expect(inspectInput('login failed with password=correct-horse-7')[0].secrets).toEqual([
      'correct-horse-7',
    ]);
  });

  test('masks every field that shows the bytes of a secret member', () => {
    const bytes = Buffer.from('\x00\xffcorrect horse battery\x01\xfe', 'latin1');

    const { fields, secrets } = findCard(
      `{"kind":"Secret","data":{"password":"${bytes.toString('base64')}"}}`,
      'base64',
    );

    expect(secrets).toEqual(expect.arrayContaining([fields[0].value, fields[1].value]));
  });

  test('masks the structure of a secret member in a binary format', () => {
    const message = Buffer.from('\x08\x01\x12\x15correct horse battery');

    const { fields, secrets } = findCard(`{"password":"${message.toString('base64')}"}`, 'protobuf');

    expect(secrets).toContain(fields[0].value);
  });

  test('masks what a secret member decodes to', () => {
    const card = findCard(`{"password":"${encodeBase64('correct horse battery')}"}`, 'base64');

    expect(card.summary).not.toContain('correct');
  });
});

describe('a detector that throws', () => {
  beforeEach(() => {
    jest.spyOn(ibanDetector, 'detect').mockImplementation(() => {
      throw new Error('fault in detector');
    });
  });

  test('leaves the other cards, with a warning', () => {
    const [card] = inspectValue('10.0.0.1', { now: NOW, timeZone: 'utc' });

    expect(card).toMatchObject({
      kind: 'ipv4',
      notices: [{ message: 'Legible could not check this value as IBAN' }],
    });
  });

  test('fails a test', () => {
    expect(() => inspectInput('10.0.0.1')).toThrow('fault in detector');
  });
});
