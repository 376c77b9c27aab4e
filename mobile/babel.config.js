/** Jest runs CommonJS, so there a lazy `import()` becomes a `require()`. */
const importAsRequire = ({ template }) => ({
  visitor: {
    CallExpression(path) {
      if (path.node.callee.type !== 'Import') return;
      path.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${path.node.arguments[0]}))`,
      );
    },
  },
});

module.exports = { presets: ['expo/internal/babel-preset'], env: { test: { plugins: [importAsRequire] } } };
