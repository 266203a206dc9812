import { mail } from './mail.js';

export const english = { mail };
