const { randomBytes } = require('crypto');
const { createApiClient } = require('./apiClient');
const { readMailedCode } = require('./mail');

/**
 * @typedef {object} Account
 * @property {string} email
 * @property {string} token
 * @property {object[]} members
 * @property {object} [member] The first membership.
 * @property {ReturnType<typeof createApiClient>} api
 */

function createEmail(localPart = 'user') {
  return `${localPart}-${randomBytes(4).toString('hex')}@example.com`;
}

/** @returns {Promise<Account>} */
async function signInThroughApi(stack, email = createEmail()) {
  const [apiUrl] = stack.apiUrls;
  const anonymousApi = createApiClient(apiUrl);
  await anonymousApi.post('/auth/code', { email });
  const code = await readMailedCode(stack, email);
  const { token, members } = await anonymousApi.post('/auth/verify', {
    email,
    code,
  });
  const api = createApiClient(apiUrl, token);
  return { email, token, members, member: members[0], api };
}

/** Returns the owner's Account of a new, empty company, with `company` and `warehouse`. */
async function createOwner(stack, companyFields) {
  const account = await signInThroughApi(stack, createEmail('owner'));
  const { company, warehouse, member } = await account.api.post('/companies', {
    name: 'Harbour Glass',
    warehouseName: 'Main warehouse',
    memberName: 'Lin Wei',
    ...companyFields,
  });
  return { ...account, members: [member], member, company, warehouse };
}

/** Invites a new user to owner's company and returns their Account. */
async function createEmployee(stack, owner, role, memberFields) {
  const email = createEmail(role);
  await owner.api.post('/members/invite', { email, role, ...memberFields });
  const account = await signInThroughApi(stack, email);
  return { ...account, company: owner.company, warehouse: owner.warehouse };
}

module.exports = { createEmail, createEmployee, createOwner, signInThroughApi };
