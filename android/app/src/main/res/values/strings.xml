<resources>
  <string name="app_name">Meshfolio</string>
  <string name="shortcut_search_short">Search</string>
  <string name="shortcut_search_long">Search models</string>
  <string name="shortcut_import_directory_short">Import</string>
  <string name="shortcut_import_directory_long">Import a folder</string>
  <string name="shortcut_log_print_short">Log print</string>
  <string name="shortcut_log_print_long">Log a print</string>
  <string name="shortcut_create_library_short">New library</string>
  <string name="shortcut_create_library_long">Create a library</string>
  <string name="shortcut_convert_short">Convert</string>
  <string name="shortcut_convert_long">Convert a model</string>
</resources>
