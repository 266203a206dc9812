module.exports = async function stopServer() {
  await globalThis.testServer.stop();
  globalThis.removeServerBuild();
};
