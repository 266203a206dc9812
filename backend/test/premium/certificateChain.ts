import { execFileSync } from 'node:child_process';
import { sign, X509Certificate } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

// The two numbered extensions are the ones by which Apple marks its intermediate and its signing certificate.
const OPENSSL_CONFIG = `
[req]
distinguished_name = name
[name]
[root]
basicConstraints = critical,CA:true
[intermediate]
basicConstraints = critical,CA:true
1.2.840.113635.100.6.2.1 = ASN1:NULL
[leaf]
1.2.840.113635.100.6.11.1 = ASN1:NULL
`;

/** A temporary certificate chain with the structure of the App Store's, generated with `openssl`. */
export function createCertificateChain() {
  const directory = mkdtempSync(join(tmpdir(), 'linden-chain-'));
  const runOpenssl = (command) => execFileSync('openssl', command.split(' '), { cwd: directory, stdio: 'pipe' });
  writeFileSync(join(directory, 'config'), OPENSSL_CONFIG);

  function issueCertificate(name, issuer) {
    runOpenssl(`ecparam -name prime256v1 -genkey -noout -out ${name}.key`);
    runOpenssl(`req -new -config config -key ${name}.key -subj /CN=${name} -out ${name}.csr`);
    const signer = issuer ? `-CA ${issuer}.pem -CAkey ${issuer}.key` : `-signkey ${name}.key`;
    runOpenssl(
      `x509 -req -in ${name}.csr ${signer} -set_serial 1 -days 3650 -extfile config -extensions ${name} -out ${name}.pem`,
    );
    return new X509Certificate(readFileSync(join(directory, `${name}.pem`))).raw;
  }

  const root = issueCertificate('root');
  const intermediate = issueCertificate('intermediate', 'root');
  const leaf = issueCertificate('leaf', 'intermediate');
  const key = readFileSync(join(directory, 'leaf.key'));
  rmSync(directory, { recursive: true });

  const header = { alg: 'ES256', x5c: [leaf, intermediate, root].map((certificate) => certificate.toString('base64')) };
  return {
    root,
    signPayload(payload) {
      const content = [header, payload]
        .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
        .join('.');
      return `${content}.${sign('sha256', Buffer.from(content), { key, dsaEncoding: 'ieee-p1363' }).toString('base64url')}`;
    },
  };
}
