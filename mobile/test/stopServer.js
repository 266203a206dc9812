module.exports = () => globalThis.testServer.stop();
