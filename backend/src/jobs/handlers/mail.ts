import type { FastifyPluginAsync } from 'fastify';
import { deliverMail, sendCodeMailJob, sendMailJob } from '../../services/mail/sendMail.js';

const mailJobs: FastifyPluginAsync = async ({ context }) => {
  context.jobs.handleAsync(sendMailJob, (mail) => deliverMail(context, mail));
  context.jobs.handleAsync(sendCodeMailJob, (mail) => deliverMail(context, mail));
};

export default mailJobs;
