import type { ProductionConfig } from '../config.js';
import type { Context } from '../context.js';

/** An operator command: `npm run admin -- <name> <arguments>`. */
export interface Command {
  name: string;
  /** The arguments, such as "<orderId> <trackingNumber>". */
  usage: string;
  description: string;
  run(context: Context, args: string[], config: ProductionConfig): void | Promise<void>;
}
