export const reportResource = (reporter, type, id) =>
  reporter.post('/api/reports', { resource: { type, id }, reason: 'Unkind' });

export const listReports = async (admin) => (await admin.get(`${admin.familyPath}/reports`)).body.items;

export async function removeReported(admin) {
  const [report] = await listReports(admin);
  await admin.post(`/api/reports/${report.id}/resolution`, { action: 'remove' });
}
