const path = require('node:path');

/** A Babel plugin that implements Metro's `require.context` for Jest. */
module.exports = ({ template }) => ({
  visitor: {
    CallExpression(call, { filename }) {
      const isContextCall = call.get('callee').matchesPattern('require.context');
      if (!isContextCall || filename.includes('node_modules')) return;
      const directory = path.resolve(path.dirname(filename), call.node.arguments[0].value);
      call.replaceWith(
        template.expression
          .ast(`Object.assign((key) => require(${JSON.stringify(directory)} + '/' + key), {
          keys: () => require('node:fs')
            .readdirSync(${JSON.stringify(directory)}, { recursive: true })
            .filter((file) => file.endsWith('.tsx'))
            .map((file) => './' + file),
        })`),
      );
    },
  },
});
