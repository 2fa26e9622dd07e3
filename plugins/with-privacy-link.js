const { AndroidConfig, CodeGenerator, withMainActivity } = require('expo/config-plugins');

const membersFor = (link) => `  override fun onNewIntent(intent: Intent) {
    leadToPrivacy(intent)
    super.onNewIntent(intent)
  }

  private fun leadToPrivacy(intent: Intent) {
    if (intent.action == "androidx.health.ACTION_SHOW_PERMISSIONS_RATIONALE" ||
        intent.action == "android.intent.action.VIEW_PERMISSION_USAGE") {
      intent.setAction(Intent.ACTION_VIEW).setData(Uri.parse("${link}"))
    }
  }`;

const insertBefore = (src, anchor, tag, newSrc) =>
  CodeGenerator.mergeContents({ src, anchor, tag, newSrc, offset: 0, comment: '  //' }).contents;

/**
 * Health Connect asks how data is used by starting the main activity with an intent that has no
 * address, which React Native keeps from JavaScript. This turns it into a link to Privacy.
 */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    const imports = ['android.content.Intent', 'android.net.Uri'];
    let source = AndroidConfig.CodeMod.addImports(mod.modResults.contents, imports, false);
    source = insertBefore(
      source,
      /super\.onCreate\(/,
      'privacy-launch',
      '    leadToPrivacy(intent)',
    );
    source = insertBefore(
      source,
      /override fun onCreate\(/,
      'privacy-members',
      membersFor(`${config.scheme}://privacy`),
    );
    return { ...mod, modResults: { ...mod.modResults, contents: source } };
  });
