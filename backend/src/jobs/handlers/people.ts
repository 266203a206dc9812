import type { FastifyPluginAsync } from 'fastify';
import { finalizeDeathReport, finalizeDeathReportJob } from '../../services/people/deathReports.js';

const personJobs: FastifyPluginAsync = async ({ context }) => {
  context.jobs.handleInTransaction(finalizeDeathReportJob, ({ personId }) => finalizeDeathReport(context, personId));
};

export default personJobs;
