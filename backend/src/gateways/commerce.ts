import { readFileSync } from 'node:fs';
import { auth } from '@googleapis/androidpublisher';
import { z } from 'zod';
import { systemClock } from '../clock.js';
import { parseEnvironment } from '../config.js';
import { createAppStoreGateway } from './appStore.js';
import type { PaymentGateway } from './payments.js';
import { createPlayStoreGateway } from './playStore.js';
import type { AppStoreGateway, PlayStoreGateway } from './stores.js';
import { createStripeGateway } from './stripe.js';

/** The stores' billing and the card processor. Each is null until its settings are given. */
export interface CommerceGateways {
  appStore: AppStoreGateway | null;
  playStore: PlayStoreGateway | null;
  payments: PaymentGateway | null;
}

const PAIRED_VARIABLES = [
  ['APP_STORE_APP_ID', 'APPLE_ROOT_CERTIFICATE_PATH'],
  ['STRIPE_SECRET_KEY', 'STRIPE_WEBHOOK_SECRET'],
] as const;

const environmentSchema = z
  .object({
    APP_BUNDLE_ID: z.string().default('family.linden.app'),
    APP_STORE_APP_ID: z.coerce.number().int().optional(),
    APPLE_ROOT_CERTIFICATE_PATH: z.string().optional(),
    GOOGLE_SERVICE_ACCOUNT_PATH: z.string().optional(),
    STRIPE_SECRET_KEY: z.string().optional(),
    STRIPE_WEBHOOK_SECRET: z.string().optional(),
  })
  .superRefine((variables, context) => {
    for (const pair of PAIRED_VARIABLES) {
      const [missingName, ...others] = pair.filter((name) => variables[name] === undefined);
      if (missingName && others.length === 0) context.addIssue({ code: 'custom', path: [missingName] });
    }
  });

function createGoogleAuth(serviceAccountPath: string): InstanceType<typeof auth.JWT> {
  const { client_email: email, private_key: key } = JSON.parse(readFileSync(serviceAccountPath, 'utf8'));
  return new auth.JWT({ email, key, scopes: ['https://www.googleapis.com/auth/androidpublisher'] });
}

export function createCommerceGateways(environment: NodeJS.ProcessEnv): CommerceGateways {
  const {
    APP_BUNDLE_ID: bundleId,
    APP_STORE_APP_ID: appAppleId,
    APPLE_ROOT_CERTIFICATE_PATH: rootCertificatePath,
    GOOGLE_SERVICE_ACCOUNT_PATH: serviceAccountPath,
    STRIPE_SECRET_KEY: secretKey,
    STRIPE_WEBHOOK_SECRET: webhookSecret,
  } = parseEnvironment(environmentSchema, environment);
  const rootCertificates = rootCertificatePath ? [readFileSync(rootCertificatePath)] : [];
  return {
    appStore: appAppleId
      ? createAppStoreGateway({ rootCertificates, areOnlineChecksEnabled: true, bundleId, appAppleId })
      : null,
    playStore: serviceAccountPath
      ? createPlayStoreGateway(bundleId, systemClock, { auth: createGoogleAuth(serviceAccountPath) })
      : null,
    payments: secretKey && webhookSecret ? createStripeGateway(secretKey, webhookSecret) : null,
  };
}
