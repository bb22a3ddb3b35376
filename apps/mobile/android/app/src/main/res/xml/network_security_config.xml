<network-security-config xmlns:tools="http://schemas.android.com/tools">
  <!-- This file cannot express address ranges. Sign-in restricts HTTP to private addresses. -->
  <base-config cleartextTrafficPermitted="true" tools:ignore="InsecureBaseConfiguration">
    <trust-anchors>
      <certificates src="system" />
      <!-- A self-hosted server's certificate is often issued by the organisation's own CA. -->
      <certificates src="user" tools:ignore="AcceptsUserCertificates" />
    </trust-anchors>
  </base-config>
</network-security-config>
