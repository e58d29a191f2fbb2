const { runManageCommand } = require('../../scripts/support/commands');
const { prepareTemplate } = require('./templateDatabase');

/** Returns the name of a template database with the demo company, which lasts until the hour ends. */
function prepareDemoTemplate() {
  return prepareTemplate({
    namePrefix: 'panebook_template_',
    period: new Date().toISOString().slice(0, 13),
    seedDirectory: 'dev',
    seedDatabase(variables) {
      console.log('Seeding the demo company…');
      runManageCommand(['seed_demo'], variables);
    },
  });
}

module.exports = { prepareDemoTemplate };
