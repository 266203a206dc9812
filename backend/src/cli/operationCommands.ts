import { getTimestamp } from '../clock.js';
import { deleteFailedJob, listFailedJobs, resetFailedJobs } from '../db/repositories/jobs.js';
import { recordTrustedTime } from '../db/repositories/trustedTime.js';
import { deleteAccount } from '../services/accountDeletion/accountDeletion.js';
import { createBackup } from '../services/operations/backups.js';
import { requireUserArgument, requireWholeNumber, type Command } from './command.js';

export const operationCommands: Command[] = [
  {
    name: 'backup',
    usage: '',
    description: 'Backs up the database and media, also while the server runs.',
    run: async ({ database, clock }, _args, config) => console.log(await createBackup(database, config, clock.now())),
  },
  {
    name: 'list-failed-jobs',
    usage: '',
    description: 'Lists the jobs whose last attempt failed: number, type and error.',
    run({ database }) {
      const jobs = listFailedJobs(database);
      if (jobs.length === 0) console.log('No job has failed.');
      for (const { seq, type, lastError } of jobs) console.log([seq, type, lastError].join('\t'));
    },
  },
  {
    name: 'retry-failed-jobs',
    usage: '[jobNumber]',
    description: 'Makes that failed job, or all of them, due again. The running server runs them.',
    run({ database }, [jobNumber]) {
      const seq = jobNumber === undefined ? null : requireWholeNumber(jobNumber, 'jobNumber');
      console.log(`Jobs made due: ${resetFailedJobs(database, seq)}`);
    },
  },
  {
    name: 'discard-failed-job',
    usage: '<jobNumber>',
    description: 'Deletes a failed job, so that its work is never done.',
    run({ database }, [jobNumber]) {
      const seq = requireWholeNumber(jobNumber, 'jobNumber');
      if (!deleteFailedJob(database, seq)) throw new Error(`No failed job has the number ${seq}.`);
      console.log(`Job ${seq} is discarded.`);
    },
  },
  {
    name: 'accept-clock',
    usage: '',
    description: 'Confirms that the system time is right, for a stopped server that refuses to start on it.',
    run({ database, clock }) {
      const now = getTimestamp(clock);
      recordTrustedTime(database, now);
      console.log(`Accepted ${now}.`);
    },
  },
  {
    name: 'delete-account',
    usage: '<email>',
    description: 'Deletes an account and everything that it shared, as its holder could. This cannot be undone.',
    run(context, [email]) {
      const user = requireUserArgument(context, email);
      deleteAccount(context, user.id);
      console.log(`The account of ${user.email} is closed. The running server deletes its content.`);
    },
  },
];
