const {randomUUID} = require('node:crypto');

// Each test file gets its own emulator project: no trigger fires in it and no data is shared.
process.env.TEST_PROJECT_ID = `demo-functions-${randomUUID().slice(0, 8)}`;

// Jest's loader rejects the ES modules of these two. They are the real libraries, loaded by Node.
const nodeRequire = process.getBuiltinModule('module').createRequire(__filename);
for (const name of ['fontkit', 'pdfkit']) {
  jest.doMock(name, () => nodeRequire(name));
}
