const { exportEnvironment, startEnvironment } = require('./environment');

module.exports = async function setUpTests() {
  const environment = await startEnvironment();
  exportEnvironment(environment);
  return environment.stop;
};
