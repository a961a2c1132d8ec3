import assert from 'node:assert/strict';
import { createHash, verify, X509Certificate } from 'node:crypto';
import { simpleParser } from 'mailparser';
import { parseDictionary } from 'structured-headers';

/** Reads the one part of a MIME multipart response with an independent parser. */
async function parsePart(response) {
  const { attachments } = await simpleParser(
    `content-type: ${response.headers.get('content-type')}\r\n\r\n${await response.text()}`,
  );
  assert.equal(attachments.length, 1);
  const [{ headers, content }] = attachments;
  return {
    name: headers.get('content-disposition').params.name,
    signatureFields: parseDictionary(headers.get('expo-signature')),
    bytes: content,
  };
}

/** Makes the requests and checks of expo-updates' `FileDownloader` and `CodeSigningConfiguration`. */
export function createUpdateClient({ baseUrl, certificatePem, keyId, platform, runtimeVersion }) {
  const headers = { 'expo-protocol-version': '1', 'expo-platform': platform, 'expo-runtime-version': runtimeVersion };

  function verifySignature({ signatureFields, bytes }) {
    const [signature] = signatureFields.get('sig');
    const [signatureKeyId] = signatureFields.get('keyid');
    assert.equal(signatureKeyId, keyId);
    const { publicKey } = new X509Certificate(certificatePem);
    assert.ok(verify('sha256', bytes, publicKey, Buffer.from(signature, 'base64')), 'The signature is invalid');
  }

  return {
    /** Resolves to `{ manifest }`, `{ directive }`, or `null` for no update. */
    async checkForUpdate(currentUpdateId = 'embedded') {
      const response = await fetch(`${baseUrl}/updates/manifest`, {
        headers: {
          ...headers,
          accept: 'multipart/mixed,application/expo+json,application/json',
          'expo-current-update-id': currentUpdateId,
          'expo-expect-signature': `sig, keyid="${keyId}", alg="rsa-v1_5-sha256"`,
        },
      });
      assert.equal(response.headers.get('expo-protocol-version'), '1');
      if (response.status === 204) return null;
      assert.equal(response.status, 200);
      const part = await parsePart(response);
      verifySignature(part);
      return { [part.name]: JSON.parse(part.bytes) };
    },
    async downloadAsset({ url, hash }, extraHeaders) {
      const response = await fetch(url, { headers: { ...headers, ...extraHeaders } });
      const bytes = Buffer.from(await response.arrayBuffer());
      assert.equal(createHash('sha256').update(bytes).digest('base64url'), hash);
      return bytes;
    },
  };
}
