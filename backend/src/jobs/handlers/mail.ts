import type { FastifyPluginAsync } from 'fastify';
import { isRecipientRefused } from '../../gateways/mail.js';
import { sendMailJob } from '../../services/mail/sendMail.js';

const mailJobs: FastifyPluginAsync = async ({ context }) => {
  context.jobs.handleAsync(sendMailJob, async (mail) => {
    try {
      await context.mail.send(mail);
    } catch (error) {
      if (!isRecipientRefused(error)) throw error;
      context.logger.warn({ err: error }, 'The mail server refused the recipient for good; the mail is dropped.');
    }
  });
};

export default mailJobs;
