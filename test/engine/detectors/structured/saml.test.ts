import { deflateRawSync } from 'node:zlib';
import { encodeBase64 } from '@/test/engine/support/base64';
import { getNoticeMessages } from '@/test/engine/support/containers';
import {
  findCard,
  getFieldValues,
  getKindChain,
  getTopLevelKinds,
  inspectInput,
} from '@/test/engine/support/inspect';

const SIGNATURE =
  '<Signature><SignatureMethod Algorithm="http://www.w3.org/2001/04/xmldsig-more#rsa-sha256"/></Signature>';
const REQUEST =
  '<AuthnRequest xmlns="urn:oasis:names:tc:SAML:2.0:protocol" ID="_1"><Issuer>urn:example:app</Issuer></AuthnRequest>';

function createAssertion({
  signature = SIGNATURE,
  nameId = 'ann',
  confirmationEnd = '2027-01-15T14:00:00Z',
} = {}) {
  return `<a:Assertion xmlns:a="urn:oasis:names:tc:SAML:2.0:assertion">
    <a:Issuer>urn:example:idp</a:Issuer>${signature}
    <a:Subject><a:NameID>${nameId}</a:NameID><a:SubjectConfirmationData NotOnOrAfter="${confirmationEnd}"/></a:Subject>
    <a:Conditions NotOnOrAfter="2027-01-15T14:00:00Z"><a:Audience>urn:example:app</a:Audience></a:Conditions>
    <a:Attribute Name="http://example.com/claims/role">
      <a:AttributeValue>admin</a:AttributeValue><a:AttributeValue>billing</a:AttributeValue>
    </a:Attribute>
  </a:Assertion>`;
}

function createResponse(content, status = 'Success') {
  return `<p:Response xmlns:p="urn:oasis:names:tc:SAML:2.0:protocol">
    <p:Status><p:StatusCode Value="urn:oasis:names:tc:SAML:2.0:status:${status}"/></p:Status>${content}
  </p:Response>`;
}

test('puts the validity first and says that the signature is unverified', () => {
  const [card] = inspectInput(createResponse(createAssertion()));

  expect(card.summary).toBe('Expires in 2 hours · Sign-in response · ann · unverified');
});

test('lists issuer, subject, audience and attributes', () => {
  const [card] = inspectInput(createResponse(createAssertion()));

  expect(getFieldValues(card)).toMatchObject({
    Issuer: 'urn:example:idp',
    Subject: 'ann',
    Audience: 'urn:example:app',
    role: 'admin\nbilling',
  });
});

test('replaces the XML card', () => {
  expect(getTopLevelKinds(REQUEST)).toEqual(['saml']);
});

test('expires at the earlier of the two limits', () => {
  const [card] = inspectInput(createAssertion({ confirmationEnd: '2027-01-15T11:55:00Z' }));

  expect(card.verdict?.message).toBe('Expired 5 minutes ago');
});

test('shows the whole subject when a comment splits it', () => {
  const [card] = inspectInput(createAssertion({ nameId: 'ann@example.com<!---->.example.org' }));

  expect(getFieldValues(card).Subject).toBe('ann@example.com.example.org');
});

test('reports a failure status', () => {
  expect(inspectInput(createResponse('', 'Requester'))[0].verdict?.message).toBe('Failed: Requester');
});

test('warns about an unsigned assertion', () => {
  const [card] = inspectInput(createAssertion({ signature: '' }));

  expect(getNoticeMessages(card)).toContain('The assertion is not signed');
});

test('says that an assertion is encrypted', () => {
  expect(inspectInput(createResponse('<EncryptedAssertion/>'))[0].details).toContain('encrypted');
});

test('opens the POST binding', () => {
  const input = `SAMLRequest=${encodeURIComponent(encodeBase64(REQUEST))}&RelayState=home`;

  expect(getKindChain(input)).toEqual(['query-string', 'base64', 'saml']);
});

test('opens the redirect binding', () => {
  const parameter = encodeURIComponent(deflateRawSync(REQUEST).toString('base64'));

  expect(getKindChain(`https://example.com/sso?SAMLRequest=${parameter}`)).toEqual([
    'url',
    'base64',
    'deflate',
    'saml',
  ]);
});

test('reports a truncated message as invalid XML', () => {
  expect(findCard(REQUEST.slice(0, -5), 'xml').verdict?.severity).toBe('error');
});

test('does not read a Response outside the SAML namespace', () => {
  expect(getTopLevelKinds('<Response><Say>Hello</Say></Response>')).toEqual(['xml']);
});
