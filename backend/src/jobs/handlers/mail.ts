import type { FastifyPluginAsync } from 'fastify';
import { sendMailJob } from '../../services/mail/sendMail.js';

const mailJobs: FastifyPluginAsync = async ({ context }) => {
  context.jobs.handle(sendMailJob, async (mail) => context.mail.send(mail));
};

export default mailJobs;
