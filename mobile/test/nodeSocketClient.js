// Jest resolves packages with React Native's export conditions; Node's own loader picks the Node build.
module.exports = process.getBuiltinModule('node:module').createRequire(__filename)('socket.io-client');
