import { z } from 'zod';
import { GIGABYTE } from './limits.js';

export interface AppRelease {
  minimumBuild: number;
  latestBuild: number;
  storeUrl: string | null;
}

/** The settings that `createApp` reads. */
export interface AppConfig {
  /** The origin that phones, browsers and mail links use, without a trailing slash. */
  publicUrl: string;
  /** Signs media URLs, cookies and links. */
  signingSecret: string;
  /** Encrypts the per-user keys of the vault and of archives. It is never stored in the database. */
  masterKey: string;
  supportEmail: string;
  trustedProxies: string;
  areRateLimitsEnabled: boolean;
  logLevel: string;
  /** For the attached media of each family, and of each user's vault. */
  storageLimitBytes: number;
  /** Null on a server that makes no backups. */
  backupDirectory: string | null;
  appleAppId: string | null;
  androidPackageName: string;
  androidCertificateFingerprint: string | null;
  releases: { ios: AppRelease; android: AppRelease };
}

export interface ProductionConfig extends AppConfig {
  host: string;
  port: number;
  dataDirectory: string;
  backupDirectory: string;
  backupRetentionCount: number;
  smtpUrl: string;
  mailFrom: string;
}

const secretSchema = z.string().min(32);
const buildNumberSchema = z.coerce.number().int().min(1).default(1);

const environmentSchema = z.object({
  PUBLIC_URL: z.url({ protocol: /^https$/ }),
  SIGNING_SECRET: secretSchema,
  MASTER_KEY: secretSchema,
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  SUPPORT_EMAIL: z.email().optional(),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(4000),
  DATA_DIRECTORY: z.string().default('data'),
  BACKUP_DIRECTORY: z.string().default('backups'),
  BACKUP_RETENTION_COUNT: z.coerce.number().int().min(1).default(14),
  FAMILY_STORAGE_GB: z.coerce.number().int().min(1).default(100),
  TRUSTED_PROXIES: z.string().default('loopback'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  APPLE_TEAM_ID: z.string().optional(),
  APP_BUNDLE_ID: z.string().default('family.linden.app'),
  ANDROID_CERTIFICATE_FINGERPRINT: z.string().optional(),
  IOS_MINIMUM_BUILD: buildNumberSchema,
  IOS_LATEST_BUILD: buildNumberSchema,
  IOS_STORE_URL: z.url().optional(),
  ANDROID_MINIMUM_BUILD: buildNumberSchema,
  ANDROID_LATEST_BUILD: buildNumberSchema,
  ANDROID_STORE_URL: z.url().optional(),
});

/** Parses environment variables, treating an empty one as unset. Throws an error that names each bad one. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const name = path.join('.');
    return name in variables ? `${name}: ${message}` : `${name} is missing`;
  });
  throw new Error(`Invalid configuration (see .env.example):\n  ${problems.join('\n  ')}`);
}

export function loadProductionConfig(environment: NodeJS.ProcessEnv): ProductionConfig {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    publicUrl: new URL(variables.PUBLIC_URL).origin,
    signingSecret: variables.SIGNING_SECRET,
    masterKey: variables.MASTER_KEY,
    supportEmail: variables.SUPPORT_EMAIL ?? variables.MAIL_FROM,
    trustedProxies: variables.TRUSTED_PROXIES,
    areRateLimitsEnabled: true,
    logLevel: variables.LOG_LEVEL,
    storageLimitBytes: variables.FAMILY_STORAGE_GB * GIGABYTE,
    appleAppId: variables.APPLE_TEAM_ID ? `${variables.APPLE_TEAM_ID}.${variables.APP_BUNDLE_ID}` : null,
    androidPackageName: variables.APP_BUNDLE_ID,
    androidCertificateFingerprint: variables.ANDROID_CERTIFICATE_FINGERPRINT ?? null,
    releases: {
      ios: {
        minimumBuild: variables.IOS_MINIMUM_BUILD,
        latestBuild: variables.IOS_LATEST_BUILD,
        storeUrl: variables.IOS_STORE_URL ?? null,
      },
      android: {
        minimumBuild: variables.ANDROID_MINIMUM_BUILD,
        latestBuild: variables.ANDROID_LATEST_BUILD,
        storeUrl: variables.ANDROID_STORE_URL ?? null,
      },
    },
    host: variables.HOST,
    port: variables.PORT,
    dataDirectory: variables.DATA_DIRECTORY,
    backupDirectory: variables.BACKUP_DIRECTORY,
    backupRetentionCount: variables.BACKUP_RETENTION_COUNT,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
  };
}
