/* global afterEach, beforeEach */
const { format } = require('node:util');

// Fails a test that logs an error or a warning. A test that expects one replaces the method with `jest.spyOn`.
// The failure is raised afterwards, because the code that logs may catch what is thrown at it.
const messages = [];

beforeEach(() => {
  for (const methodName of ['error', 'warn']) {
    console[methodName] = (...values) => {
      messages.push(new Error(`Unexpected console.${methodName}: ${format(...values)}`).stack);
    };
  }
});

afterEach(() => {
  if (messages.length > 0) {
    throw new Error(messages.splice(0).join('\n\n'));
  }
});
