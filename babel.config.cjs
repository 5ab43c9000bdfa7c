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

// Metro runs a module when a name from it is first used, but Babel's helper for default imports hides
// them from it. The app's own modules need no such helper.
const deferDefaultImports = ({ template, types }) => ({
  visitor: {
    ImportDeclaration(path, { filename }) {
      const { source, specifiers } = path.node;
      const isOwn = source.value.startsWith('.') && !filename.includes('node_modules');
      if (!isOwn || !types.isImportDefaultSpecifier(specifiers[0])) return;
      const { name } = specifiers.shift().local;
      path.scope.removeBinding(name);
      const [added] = path.insertAfter(
        template.statement.ast`const ${name} = require(${types.cloneNode(source)}).default;`,
      );
      added.scope.registerDeclaration(added);
      if (specifiers.length === 0) path.remove();
    },
  },
});

module.exports = {
  presets: ['babel-preset-expo'],
  plugins: [inlineIcons],
  env: {
    production: { plugins: ['react-native-paper/babel', deferDefaultImports] },
    test: { plugins: ['dynamic-import-node'] },
  },
};
