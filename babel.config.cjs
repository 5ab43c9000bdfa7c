const iconPaths = require('@mdi/js');

// Metro would bundle all 7,000 icons for one import. This puts each named icon's path in its place.
const inlineIcons = ({ template, types }) => ({
  visitor: {
    ImportDeclaration(path) {
      if (path.node.source.value !== '@mdi/js') return;
      const constants = path.node.specifiers.map(({ imported, local }) => {
        if (!iconPaths[imported.name])
          throw path.buildCodeFrameError(`No icon is named ${imported.name}.`);
        path.scope.removeBinding(local.name);
        return template.statement
          .ast`const ${local.name} = ${types.stringLiteral(iconPaths[imported.name])};`;
      });
      path
        .replaceWithMultiple(constants)
        .forEach((added) => added.scope.registerDeclaration(added));
    },
  },
});

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [inlineIcons],
  env: {
    production: { plugins: ['react-native-paper/babel'] },
    test: { plugins: ['dynamic-import-node'] },
  },
};
