import type { FastifyPluginAsync } from 'fastify';
import { endProvisionalPeriod, endProvisionalPeriodJob } from '../../services/families/guardianships.js';
import { reviewDeathReport, reviewDeathReportJob } from '../../services/people/deathReports.js';

const personJobs: FastifyPluginAsync = async ({ context }) => {
  context.jobs.handleInTransaction(reviewDeathReportJob, ({ personId }) => reviewDeathReport(context, personId));
  context.jobs.handleInTransaction(endProvisionalPeriodJob, ({ personId }) => endProvisionalPeriod(context, personId));
};

export default personJobs;
