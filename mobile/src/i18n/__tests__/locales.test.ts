import openApiDocument from '../../../../server/openapi.json';
import english from '../locales/en.json';

test.each(openApiDocument.components.schemas.ErrorCode.enum)('error code %s has a text', (code) => {
  expect(english.errors).toHaveProperty(code);
});
