import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { formatInviteCode, generateInviteCode, parseInviteCode } from './inviteCode';

const codeArbitrary = fc
  .noBias(fc.infiniteStream(fc.nat()))
  .map((numbers) => generateInviteCode((length) => numbers.next().value % length));

const VARIANTS = {
  'in lower case': (code) => code.toLowerCase(),
  'with spaces': (code) => `  ${[...code].join(' ')}\n`,
  'with a hyphen and direction marks': (code) =>
    `\u202a${formatInviteCode(code).replace(' ', '-')}\u202c`,
  'with Kannada digits': (code) =>
    code.replace(/\d/g, (digit) => String.fromCharCode(0x0ce6 + Number(digit))),
  'after words of the same letters': (code) =>
    `Meet at 6 am, trek the 346 km, enter *${formatInviteCode(code)}* there`,
  'directly after a word of its letters': (code) => `meet ${formatInviteCode(code)} here`,
  'in a link after a code-like name': (code) =>
    `Join RC39 RX34: https://example.com/i/${code}?from=chat`,
};

for (const [description, buildText] of Object.entries(VARIANTS)) {
  test(`a code is found ${description}`, () => {
    fc.assert(
      fc.property(codeArbitrary, (code) => assert.equal(parseInviteCode(buildText(code)), code)),
      { seed: 1 },
    );
  });
}

test('a code has 8 characters, none of which look alike', () => {
  fc.assert(
    fc.property(codeArbitrary, (code) => assert.match(code, /^[^0O1IL2Z5S8BUV]{8}$/)),
    { seed: 1 },
  );
});

test('text without a whole code has none', () => {
  for (const text of ['', 'meet here', '9346 7794', 'K7MQ X4H', 'K7MQX4HTA']) {
    assert.equal(parseInviteCode(text), null, text);
  }
});
