const {randomUUID} = require('node:crypto');

// Each test file gets its own emulator project: no trigger fires in it and no data is shared.
process.env.TEST_PROJECT_ID = `demo-functions-${randomUUID().slice(0, 8)}`;

// PDFKit requires ES modules, which Jest's loader rejects. This is the real library, loaded by Node.
jest.mock('pdfkit', () => process.getBuiltinModule('module').createRequire(__filename)('pdfkit'));
