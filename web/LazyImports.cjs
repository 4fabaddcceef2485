const RUNTIME = require.resolve('../js/platform/browser/LazyModule.js');

/**
 * A Babel plugin that does for the browser what Metro's inline requires do for a phone: a module of the app runs when
 * one of its exports is first used. A launch then runs the first screen's code and libraries, and no other's.
 */
module.exports = ({template, types}) => {
  const buildLoader = template.statement('const LOAD = require(RUNTIME).LOADER(() => require(SOURCE))');
  const buildUse = template.expression('LOAD().NAME');
  const buildDefaultUse = template.expression('LOAD()');

  function canWait({node, scope}) {
    if (!types.isImportDeclaration(node) || node.specifiers.length === 0) {
      return false;
    }
    // A library's named exports stay imports, so that webpack can leave out the rest of it.
    const isLazyKind = node.source.value.startsWith('.') ? types.isImportSpecifier : types.isImportDefaultSpecifier;
    const isExported = ({local}) =>
      scope.getBinding(local.name).referencePaths.some(({parent}) => types.isExportSpecifier(parent));
    return node.specifiers.every((specifier) => isLazyKind(specifier) && !isExported(specifier));
  }

  function replaceWithLoader(declaration) {
    const {node, scope} = declaration;
    const LOAD = scope.generateUid(node.source.value);
    for (const {local, imported} of node.specifiers) {
      scope
        .getBinding(local.name)
        .referencePaths.forEach((use) =>
          use.replaceWith(imported ? buildUse({LOAD, NAME: imported}) : buildDefaultUse({LOAD})),
        );
    }
    declaration.remove();
    return buildLoader({
      LOAD,
      LOADER: node.specifiers[0].imported ? 'lazyModule' : 'lazyDefault',
      RUNTIME: types.stringLiteral(RUNTIME),
      SOURCE: node.source,
    });
  }

  return {
    // After the other plugins, by when JSX and worklets have become plain references.
    post({path: program}) {
      program.scope.crawl();
      const loaders = program.get('body').filter(canWait).map(replaceWithLoader);
      program.node.body.unshift(...loaders);
    },
  };
};
